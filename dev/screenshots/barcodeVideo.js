const { writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const encodeBarcode = require('jsbarcode');

const BARCODE_VIDEO_PATH = path.join(tmpdir(), 'pantryflag-barcode.y4m');
const WIDTH = 480;
const HEIGHT = 854;
const MODULE_WIDTH = 2;
const BAR_HEIGHT = 100;
const LABEL_MARGIN = 32;
const CENTER_Y = 388;
const LUMA = { shelf: 96, label: 235, bar: 24 };
const NEUTRAL_CHROMA = 128;

/** Writes a one-frame video of the EAN-13 `digits` on a label, for Chromium's fake camera. */
function writeBarcodeVideo(digits) {
  const target = {};
  encodeBarcode(target, digits, { format: 'EAN13', flat: true });
  const modules = target.encodings[0].data;
  const left = Math.floor((WIDTH - modules.length * MODULE_WIDTH) / 2);

  function getLuma(x, y) {
    const yDistance = Math.abs(y - CENTER_Y) - BAR_HEIGHT / 2;
    if (yDistance < 0 && modules[Math.floor((x - left) / MODULE_WIDTH)] === '1') return LUMA.bar;
    const isOnLabel = yDistance < LABEL_MARGIN / 2 && Math.min(x, WIDTH - x) > left - LABEL_MARGIN;
    return isOnLabel ? LUMA.label : LUMA.shelf;
  }

  const luma = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, index) =>
    getLuma(index % WIDTH, Math.floor(index / WIDTH)),
  );
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const chroma = Buffer.alloc((WIDTH * HEIGHT) / 2, NEUTRAL_CHROMA);
  writeFileSync(BARCODE_VIDEO_PATH, Buffer.concat([header, luma, chroma]));
}

module.exports = { BARCODE_VIDEO_PATH, writeBarcodeVideo };
