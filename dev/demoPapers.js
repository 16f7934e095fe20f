import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { pipeline } from 'node:stream/promises';
import PdfDocument from 'pdfkit';
import { palette } from '../common/palette.js';
import { languages } from '../common/words.js';
import { papersIn } from '../server/demo/papers.js';
import { sampleWords } from '../server/demo/words/index.js';

// Writes the demo's PDFs. They are committed, so that no server loads a Japanese font.

const { resolve } = createRequire(import.meta.url);
const japanese = weight =>
  resolve(
    `@expo-google-fonts/biz-udpgothic/${weight}/BIZUDPGothic_${weight}.ttf`,
  );

const FONTS = {
  en: { plain: 'Helvetica', bold: 'Helvetica-Bold' },
  ja: { plain: japanese('400Regular'), bold: japanese('700Bold') },
};
const BANNER_HEIGHT = 140;

function draw({ title, sections }, language) {
  const { plain, bold } = FONTS[language];
  const pdf = new PdfDocument({
    size: 'A4',
    margin: 56,
    lang: language,
    // A fixed date, so that a paper's bytes change only with its words.
    info: { Title: title, CreationDate: new Date(0) },
  });
  pdf.rect(0, 0, pdf.page.width, BANNER_HEIGHT).fill(palette.ink);
  pdf.font(bold).lineGap(8);
  pdf
    .fontSize(14)
    .fillColor(palette.amber)
    .text(sampleWords(language).papers.banner);
  pdf.fontSize(26).fillColor(palette.white).text(title).moveDown();

  pdf.fillColor(palette.ink);
  for (const [heading, lines] of Object.entries(sections)) {
    pdf.font(bold).fontSize(17).moveDown(1.5).text(heading);
    pdf.font(plain).fontSize(14);
    lines.forEach(line => pdf.text(line));
  }
  pdf.end();
  return pdf;
}

for (const language of languages) {
  for (const paper of papersIn(language)) {
    await mkdir(new URL('.', paper.file), { recursive: true });
    await pipeline(draw(paper, language), createWriteStream(paper.file));
  }
}
