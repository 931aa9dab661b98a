/** Has Android's main activity make up for what expo-sharing and expo-file-system leave undone. */
const { withMainActivity } = require('expo/config-plugins');

const { replaceOnce } = require('./native_text');

const BUNDLE_IMPORT = 'import android.os.Bundle\n';
const IMPORTS = `${BUNDLE_IMPORT}import android.content.Intent\n`;

const CLASS_START = 'class MainActivity : ReactActivity() {\n';
const METHODS = `${CLASS_START}  // expo-sharing reads files only from EXTRA_STREAM, and not from a share of type text/plain. It
  // reads text only from a share of that type, and only if the text has no styles.
  private fun rewriteShare(sent: Intent) {
    if (sent.action != Intent.ACTION_SEND && sent.action != Intent.ACTION_SEND_MULTIPLE) return
    val isPlainText = sent.type == "text/plain"
    val text = sent.getCharSequenceExtra(Intent.EXTRA_TEXT)
    val clipped = (0 until (sent.clipData?.itemCount ?: 0))
      .mapNotNull { sent.clipData?.getItemAt(it)?.uri }
      .filter { it.scheme == "content" }
    @Suppress("DEPRECATION")
    val stream = sent.extras?.get(Intent.EXTRA_STREAM)
    if (stream != null) {
      if (isPlainText) sent.setType("application/octet-stream")
    } else if (text != null && (isPlainText || clipped.isEmpty())) {
      // Beside plain text, ClipData holds only a picture for the share sheet's preview.
      sent.setAction(Intent.ACTION_SEND).setType("text/plain").putExtra(Intent.EXTRA_TEXT, text.toString())
    } else if (clipped.isNotEmpty()) {
      sent.setAction(Intent.ACTION_SEND_MULTIPLE).putParcelableArrayListExtra(Intent.EXTRA_STREAM, ArrayList(clipped))
    }
  }

  // expo-file-system takes a lasting grant to each folder that is saved into, and never releases it.
  private fun releaseFolderGrants() {
    val access = Intent.FLAG_GRANT_READ_URI_PERMISSION or Intent.FLAG_GRANT_WRITE_URI_PERMISSION
    for (grant in contentResolver.persistedUriPermissions) {
      runCatching { contentResolver.releasePersistableUriPermission(grant.uri, access) }
    }
  }

  override fun onNewIntent(intent: Intent) {
    runCatching { rewriteShare(intent) }
    super.onNewIntent(intent)
  }

`;

const SUPER_CREATE = '    super.onCreate(null)\n';
const BEFORE_CREATE = `    // A restored activity may be in the middle of a save.
    if (savedInstanceState == null) releaseFolderGrants()
    // A restored activity, or one opened from Recents, is handed its first intent again.
    val fromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) setIntent(Intent(Intent.ACTION_MAIN))
    runCatching { rewriteShare(intent) }
`;

function editActivity(source) {
    // Without --clean, a prebuild starts from the activity that the last one left.
    if (source.includes(BEFORE_CREATE)) return source;
    return [
        [BUNDLE_IMPORT, IMPORTS],
        [CLASS_START, METHODS],
        [SUPER_CREATE, BEFORE_CREATE + SUPER_CREATE],
    ].reduce((text, edit) => replaceOnce(text, ...edit), source);
}

module.exports = (config) =>
    withMainActivity(config, (mod) => {
        mod.modResults.contents = editActivity(mod.modResults.contents);
        return mod;
    });
