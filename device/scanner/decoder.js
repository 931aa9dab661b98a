/** On a phone the camera module brings its own QR decoder. */
export default async function prepareDecoder() {}
