export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase().normalize('NFC');
}
