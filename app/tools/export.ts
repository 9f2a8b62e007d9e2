// Bundles the app into dist/<platform> for each platform named: web, ios or android.
import { exportProject } from './export-project.ts';
import { generateServiceWorker } from './service-worker.ts';

for (const platform of process.argv.slice(2)) {
  const outputDirectory = exportProject(new URL('..', import.meta.url), platform);
  if (platform === 'web') await generateServiceWorker(outputDirectory);
  console.log(`Exported the app for ${platform}`);
}
