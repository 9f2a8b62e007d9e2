import pg from 'pg';
import { Refusal } from '../../refusal.ts';

const FOREIGN_KEY_VIOLATION = '23503';

const DUPLICATE_ERRORS: Partial<Record<string, { field: string; message: string }>> = {
  users_email_key: { field: 'email', message: 'Another account already uses this email address' },
  users_phone_key: { field: 'phone', message: 'Another account already uses this phone number' },
  users_employee_id: { field: 'employeeId', message: 'Someone else already has this employee ID' },
  teams_name: { field: 'name', message: 'A team with this name already exists' },
  locations_name: { field: 'name', message: 'A location with this name already exists' },
};

/** Rethrows a unique violation as a 409 that names the form field, and any other error as is. */
export function rethrowDuplicateError(error: unknown): never {
  const duplicate = error instanceof pg.DatabaseError && DUPLICATE_ERRORS[error.constraint ?? ''];
  if (!duplicate) throw error;
  const { field, message } = duplicate;
  throw new Refusal(409, 'ALREADY_EXISTS', message, { fields: { [field]: message } });
}

/** Rethrows the foreign key violation from deleting the team or location `name` as a 409. */
export function rethrowInUseError(error: unknown, name: string): never {
  if (!(error instanceof pg.DatabaseError) || error.code !== FOREIGN_KEY_VIOLATION) throw error;
  const message = `${name} has people or past attendance, so it cannot be deleted. You can rename it.`;
  throw new Refusal(409, 'IN_USE', message);
}
