import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react(), tailwindcss()],
  // The server's content security policy allows no inlined fonts.
  build: { assetsInlineLimit: 0 },
});
