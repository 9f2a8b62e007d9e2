import { searchKey } from '@standup/domain/search-key';

/** The header names of each field. Where a file has several, the earliest in the list is used. */
const HEADER_NAMES = {
  name: `full name, name, display name, employee name, employee full name, staff name, legal name,
    person, employee, worker, nom, nombre, naam`,
  firstName: `first name, first names, given name, given names, forename, forenames, first,
    preferred first name, legal first name, employee first name, vorname, prenom, voornaam`,
  lastName: `last name, surname, family name, last, legal last name, employee last name, nachname,
    nom de famille, apellido, apellidos, achternaam`,
  email: `work email, work email address, email work, business email, company email, office email,
    official email, official email id, corporate email, primary email, email primary work, email,
    email address, email id, employee email, user email, mail, user principal name, email adresse,
    adresse email, emailadres, courriel, correo, correo electronico`,
  phone: `work mobile, mobile, mobile number, mobile no, mobile phone, mobile phone number, cell,
    cell phone, cell number, phone, phone number, phone no, work phone, business phone, telephone,
    telephone number, tel, contact number, contact no, telefon, telefono, telefoon`,
  role: 'app role, user role, access level, role, rolle',
  team: 'team, team name, squad, department, department name, dept, abteilung, equipe, equipo',
  location:
    'location, location name, work location, office, office location, site, branch, standort',
  employeeId: `employee id, employee number, employee no, employee code, emp id, emp no, emp code,
    staff id, staff number, staff no, personnel number, payroll id, payroll number, worker id,
    personalnummer, id`,
  startDate: `start date, employment start date, hire date, date of hire, date hired, hired,
    joining date, join date, date of joining, date joined, joined, doj, starting date, first day,
    start, eintrittsdatum`,
  status: 'status, employee status, employment status, active',
};

export type Field = keyof typeof HEADER_NAMES;
export type ColumnIndexes = Partial<Record<Field, number>>;
export const FIELDS = Object.keys(HEADER_NAMES) as Field[];

/** Drops letter case, accents, spaces and punctuation, so that "E-Mail" equals "email". */
export function normaliseLabel(label: string): string {
  return searchKey(label)
    .replace(/#$/, 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const FIELD_BY_LABEL = new Map(
  FIELDS.flatMap((field) =>
    HEADER_NAMES[field].split(',').map((name, rank) => [normaliseLabel(name), { field, rank }]),
  ),
);

/** Also matches a header that ends in a bracketed hint, such as "Start date (DD/MM/YYYY)". */
function matchHeader(header: string) {
  const exactMatch = FIELD_BY_LABEL.get(normaliseLabel(header));
  if (exactMatch) return exactMatch;
  const [withoutHint = ''] = header.split(/[([]/, 1);
  const match = FIELD_BY_LABEL.get(normaliseLabel(withoutHint));
  // Ranks "Email (personal)" directly after "Email".
  return match && { ...match, rank: match.rank + 0.5 };
}

/** `duplicateHeader` is a header that matches its field as well as an earlier column does. */
export function matchColumns(headers: string[]) {
  const matches = headers.flatMap((header, index) => {
    const match = header === '' ? undefined : matchHeader(header);
    return match ? [{ ...match, header, index }] : [];
  });
  matches.sort((first, second) => first.rank - second.rank);

  const indexes: ColumnIndexes = {};
  let duplicateHeader: string | undefined;
  for (const field of FIELDS) {
    const [best, secondBest] = matches.filter((match) => match.field === field);
    if (!best) continue;
    indexes[field] = best.index;
    if (secondBest?.rank === best.rank) duplicateHeader = secondBest.header;
  }
  return { indexes, duplicateHeader };
}
