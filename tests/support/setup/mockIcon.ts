/** Icons are decorative, and their SVG elements slow down every render and query. */
export default function MockIcon() {
  return null;
}
