import path from 'node:path';
import {defineConfig} from 'vite';

const devServerUrl = process.env.DRYLINE_DEV_SERVER_URL ?? 'http://127.0.0.1:8000';
const apiUrl = process.env.DRYLINE_API_URL ?? devServerUrl;

// Libraries ship their own .web.js builds; the app has none.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  define: {__DEV__: 'true', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
    // Without "jsnext:main", so that moment and its locale files share one instance.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map(page => path.join(import.meta.dirname, page)),
    },
  },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    // The API sends no CORS headers, since a phone needs none.
    proxy: {
      '/api/': {target: apiUrl, changeOrigin: true, rewrite: url => url.replace('/api', '')},
      '/dev/': devServerUrl,
    },
  },
});
