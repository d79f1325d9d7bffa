import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import { listProbedSchemes } from '../lib/directions/directions';

/** Both systems hide an installed maps app from `canOpenURL` unless its scheme is declared. */
const withUrlQueries: ConfigPlugin = (config) => {
  config = withInfoPlist(config, (mod) => {
    mod.modResults.LSApplicationQueriesSchemes = listProbedSchemes('ios');
    return mod;
  });
  return withAndroidManifest(config, (mod) => {
    const intents = listProbedSchemes('android').map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    mod.modResults.manifest.queries.push({ intent: intents });
    return mod;
  });
};

export default withUrlQueries;
