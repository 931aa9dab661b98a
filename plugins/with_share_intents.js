/** Has Android's main activity put an intent right before expo-sharing and expo-linking read it. */
const { withMainActivity } = require('expo/config-plugins');

const { replaceOnce } = require('./native_text');

const BUNDLE_IMPORT = 'import android.os.Bundle\n';
const IMPORTS = `${BUNDLE_IMPORT}import android.content.Intent
import android.net.Uri
`;

const CLASS_START = 'class MainActivity : ReactActivity() {\n';
const METHODS = `${CLASS_START}  // expo-sharing takes only the caption from a share of type text/plain, and drops its file.
  @Suppress("DEPRECATION")
  private fun retypeTextFile(sent: Intent) {
    if (sent.action != Intent.ACTION_SEND || sent.type != "text/plain") return
    val stream = runCatching { sent.extras?.get(Intent.EXTRA_STREAM) }.getOrNull()
    if (stream is Uri) sent.setType("application/octet-stream")
  }

  override fun onNewIntent(intent: Intent) {
    retypeTextFile(intent)
    super.onNewIntent(intent)
  }

`;

const SUPER_CREATE = '    super.onCreate(null)\n';
const BEFORE_CREATE = `    // A restored activity, or one opened from Recents, is handed its first intent again.
    val fromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) setIntent(Intent(Intent.ACTION_MAIN))
    retypeTextFile(intent)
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
