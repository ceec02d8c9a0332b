// Renders the app icons and the splash image from assets/cat.svg.
const { readFileSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const { findChromium } = require('./findChromium');

const CAT = readFileSync('assets/cat.svg', 'utf8');
const SILHOUETTE = readFileSync('assets/cat-silhouette.svg', 'utf8');

// Android masks adaptive icons to about the central 61%.
const ICONS = [
  {
    name: 'icon',
    svg: CAT,
    scale: 0.8,
    background: 'radial-gradient(circle at 50% 30%, #343B58, #0E1018)',
  },
  { name: 'adaptive-icon', svg: CAT, scale: 0.52 },
  { name: 'monochrome-icon', svg: SILHOUETTE, scale: 0.52 },
  { name: 'splash-icon', svg: CAT, scale: 0.86 },
  { name: 'notification-icon', svg: SILHOUETTE, scale: 1, size: 96 },
];

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, svg, scale, background = 'none', size = 1024 } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
      svg { width: ${size * scale}px; height: ${size * scale}px }
    </style>${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
  }
  await browser.close();
}

renderIcons();
