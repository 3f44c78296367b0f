const { writeBarcodeVideo } = require('./barcodeVideo');

// The sample barcode with an open recall, as an EAN-13.
const VIDEO_BARCODE = '0012345678905';

/** Also builds the bundle once, so that no scenario spends its timeout on that. */
module.exports = async function setUpScreenshots({ projects: [{ use }] }) {
  writeBarcodeVideo(VIDEO_BARCODE);
  const html = await (await fetch(use.baseURL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(use.baseURL + bundlePath)).arrayBuffer();
};
