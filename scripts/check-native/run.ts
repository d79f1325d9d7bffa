import { rm } from 'node:fs/promises';
import { NATIVE_CHECKS } from './checks';
import { openNativeProject } from './native-project';
import { prebuildTemporaryCopy } from './prebuild';

async function checkNativeProjects(): Promise<void> {
  const directory = await prebuildTemporaryCopy();
  const project = openNativeProject(directory);
  let failureCount = 0;

  for (const [name, check] of Object.entries(NATIVE_CHECKS)) {
    try {
      await check(project);
      console.log(`ok    ${name}`);
    } catch (error) {
      failureCount += 1;
      console.error(`FAIL  ${name}\n${error instanceof Error ? error.message : error}\n`);
    }
  }

  if (failureCount === 0) return rm(directory, { recursive: true });
  console.error(`${failureCount} failed. The generated projects are in ${directory}`);
  process.exitCode = 1;
}

void checkNativeProjects();
