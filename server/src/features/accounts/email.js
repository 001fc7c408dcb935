export const MAX_EMAIL_LENGTH = 254;

export function isEmailAddress(text) {
  return /^[^\s@]+@[^\s@]+$/.test(text);
}

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}
