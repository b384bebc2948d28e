// Bundles the command in memory and runs it. This starts about four times faster than tsx, which
// resolves and loads several hundred modules one by one.
const {compileFunction} = require('node:vm');
const {build} = require('esbuild');

build({
  entryPoints: [require.resolve('./main.ts')],
  bundle: true,
  platform: 'node',
  // sql.js finds its WebAssembly file beside its own source.
  external: ['sql.js'],
  define: {'process.env.NODE_ENV': '"production"'},
  write: false,
}).then(({outputFiles}) => compileFunction(outputFiles[0].text, ['require'])(require));
