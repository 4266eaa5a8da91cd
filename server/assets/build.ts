/** Bundles each site's `main.ts`, with its CSS and fonts, into the server package's static files. */
import { buildSync } from "esbuild";
import path from "node:path";

const SITES = ["console", "share"];
const IMAGES = ["logo", "logo-white", "mark"];

buildSync({
  absWorkingDir: __dirname,
  entryPoints: [
    ...SITES.map((site) => ({ in: `${site}/main.ts`, out: site })),
    ...IMAGES.map((image) => ({ in: `shared/${image}.svg`, out: image })),
  ],
  outdir: path.join(__dirname, "../outrider/static"),
  bundle: true,
  minify: true,
  // A contact opens the link on whatever phone they have.
  target: ["chrome90", "firefox90", "safari15"],
  loader: { ".svg": "copy", ".png": "file", ".ttf": "file", ".woff2": "file" },
  assetNames: "assets/[name]-[hash]",
  logLevel: "warning",
});
