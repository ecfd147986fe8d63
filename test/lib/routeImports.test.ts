import { buildSync } from 'esbuild';

/** Evaluating one of these without JIT delays the first render of a route by 0.2 s or more. */
const HEAVY_PACKAGES = ['@cantoo/pdf-lib', '@cantoo/fontkit'];

const JOB_ROUTES = ['plot', 'lot', 'lookup', 'rules', 'materials', 'packet'];
const ENTRY_PATHS = [
  'index.tsx',
  ...['_layout', 'index', 'new-job'].map((name) => `app/${name}.tsx`),
  ...JOB_ROUTES.map((name) => `app/jobs/[jobId]/${name}.tsx`),
];

function listHeavyImports(entryPath: string): string[] {
  const { metafile } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    packages: 'external',
    loader: { '.png': 'empty', '.ttf': 'empty' },
    metafile: true,
    write: false,
  });
  return Object.entries(metafile.inputs).flatMap(([importerPath, { imports }]) =>
    imports
      .filter(({ path }) => HEAVY_PACKAGES.includes(path))
      .map(({ path }) => `${importerPath} imports ${path}`),
  );
}

test.each(ENTRY_PATHS)('%s loads no PDF library', (entryPath) => {
  expect(listHeavyImports(entryPath)).toEqual([]);
});

test('the preview, which builds the PDF, is found to load one', () => {
  expect(listHeavyImports('app/jobs/[jobId]/preview.tsx')).not.toEqual([]);
});
