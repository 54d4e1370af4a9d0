/** Metro's handle for the font. */
declare const font: number;
export default font;
