/**
 * Writes `value` with commas between thousands. It avoids `toLocaleString`, whose first call loads
 * locale data and took a tenth of the app's cold start.
 */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}
