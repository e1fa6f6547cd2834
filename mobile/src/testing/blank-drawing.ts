/** Stands in for an icon or a style sheet, which only Metro can load. */
export default function BlankDrawing(): null {
  return null;
}
