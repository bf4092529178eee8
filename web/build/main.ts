import { buildWebPages } from './buildWebPages';

buildWebPages().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
