import { buildFileName } from './file-name';

describe('buildFileName', () => {
  it('joins the parts and adds the extension', () => {
    expect(buildFileName(['Depot East', '2027-01-10'], 'pdf')).toBe('Depot East - 2027-01-10.pdf');
  });

  it('replaces reserved characters', () => {
    expect(buildFileName(['a/b\\c:d*e?"f"<g>|h#i%'], 'csv')).toBe('a_b_c_d_e__f__g__h_i_.csv');
  });

  it('turns a line break into a space', () => {
    expect(buildFileName(['North\r\nyard'], 'pdf')).toBe('North yard.pdf');
  });

  it('keeps non-Latin text', () => {
    expect(buildFileName(['東京 Склад'], 'pdf')).toBe('東京 Склад.pdf');
  });

  it('drops a part that consists of dots', () => {
    expect(buildFileName(['..', 'Report'], 'pdf')).toBe('Report.pdf');
  });

  it('stays within 255 bytes for two names of 80 four-byte characters', () => {
    const name = '🔊'.repeat(80);
    const fileName = buildFileName([name, name, 'Sound level report', '2027-01-10'], 'pdf');
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
