// Bundles the app into dist/<platform> for each platform named: web, ios or android.
import { exportProject } from './export-project.ts';
import { generateServiceWorker } from './service-worker.ts';

// A live binding costs a getter for each export. Only import cycles and reassigned exports need
// one, and the web bundle has neither.
const WEB_ENVIRONMENT = { EXPO_UNSTABLE_LIVE_BINDINGS: 'false' };

for (const platform of process.argv.slice(2)) {
  const environment = platform === 'web' ? WEB_ENVIRONMENT : {};
  const outputDirectory = exportProject(new URL('..', import.meta.url), platform, environment);
  if (platform === 'web') await generateServiceWorker(outputDirectory);
  console.log(`Exported the app for ${platform}`);
}
