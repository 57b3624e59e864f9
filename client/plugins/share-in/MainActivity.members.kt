  /** expo-share-intent reads a text/plain share as text and drops its attachment, so the type is hidden. */
  private fun prepareShare(share: Intent) {
    if (share.hasExtra(Intent.EXTRA_STREAM)) share.type = "application/octet-stream"
  }

  /** A restored activity is given its first intent again. Without a type, it is not taken a second time. */
  private fun prepareLaunchShare(savedState: Bundle?) {
    val launch = intent ?: return
    if (launch.type == null) return
    val fromRecents = (launch.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedState != null || fromRecents) launch.type = null else prepareShare(launch)
  }

  override fun onNewIntent(intent: Intent) {
    if (intent.type != null) {
      prepareShare(intent)
      // When the system has ended the process, this comes before JavaScript listens. It asks once it does.
      ExpoShareIntentSingleton.intent = intent
    }
    super.onNewIntent(intent)
  }
