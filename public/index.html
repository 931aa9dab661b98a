<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <!-- The browser itself refuses any request to another origin. -->
        <meta
            http-equiv="Content-Security-Policy"
            content="default-src 'self' blob: data:; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; object-src 'none'; base-uri 'none'; form-action 'none'"
        />
        <!-- Page translation would send decrypted text to a server. -->
        <meta name="google" content="notranslate" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                overflow: hidden;
                background: #0a0a0a;
            }
            #root {
                display: flex;
            }
        </style>
    </head>
    <body translate="no">
        <div id="root"></div>
    </body>
</html>
