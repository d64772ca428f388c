const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// After Android has killed the process, it re-creates the activity from the task's first intent and delivers a new
// share through onNewIntent before React is ready. expo-share-intent would repeat the old share and lose the new one.
const INSERTIONS = [
  {
    tag: 'ignore-restored-share',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: `    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.type != null && (savedInstanceState != null || isFromHistory)) intent.setType(null)`,
  },
  {
    tag: 'keep-early-share',
    anchor: /^class MainActivity/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    if (intent.type != null) expo.modules.shareintent.ExpoShareIntentSingleton.intent = intent
    super.onNewIntent(intent)
  }`,
  },
];

module.exports = function withShareIntentRestoration(config) {
  return withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    for (const insertion of INSERTIONS) {
      modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modResults.contents,
        comment: '//',
      }).contents;
    }
    return activityConfig;
  });
};
