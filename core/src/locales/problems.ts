import type { FieldProblem, Rule } from '../contract/problems.ts';
import { formats } from './formats.ts';
import { defineText, type Language } from './text.ts';

const problemText = defineText<Record<Rule, string | ((limit: number) => string)>>({
  fr: {
    required: 'À renseigner.',
    invalid: 'Cette valeur n’est pas acceptée.',
    min_length: (limit) => `Écrivez au moins ${limit} caractères.`,
    max_length: (limit) => `${limit} caractères au plus.`,
    max_items: (limit) => `${limit} lignes au plus.`,
    min_value: (limit) => `Au moins ${limit}.`,
    max_value: (limit) => `${limit} au plus.`,
    min_cents: (limit) => `Au moins ${formats.fr.euros(limit)}.`,
    max_cents: (limit) => `${formats.fr.euros(limit)} au plus.`,
    whole_number: 'Saisissez un nombre entier.',
    not_a_number: 'Saisissez un nombre, en chiffres.',
    too_many_decimals: 'Trop de chiffres après la virgule.',
    bad_characters: 'Ce texte contient un caractère illisible. Retapez-le.',
    email: 'Vérifiez cette adresse e-mail.',
    phone: 'Saisissez un numéro comme 06 12 34 56 78.',
    six_digits: 'Le code a 6 chiffres.',
    date: 'Cette date n’existe pas.',
    time: 'Saisissez une heure comme 9:30.',
    quantity: 'Cette quantité n’est pas proposée.',
    duplicate: 'Existe déjà.',
    ends_before_start: 'La fin doit venir après le début.',
    overlap: 'Deux plages se chevauchent.',
    below_minimum: 'Le maximum est inférieur au minimum.',
    registration_number: 'Un SIRET a 14 chiffres, un SIREN 9. Vérifiez-les.',
    check_digit: 'Ce numéro n’existe pas : un chiffre est sans doute mal saisi.',
    outside_france: 'Placez le repère en France métropolitaine.',
  },
  en: {
    required: 'Fill this in.',
    invalid: 'This value is not accepted.',
    min_length: (limit) => `Write at least ${limit} characters.`,
    max_length: (limit) => `At most ${limit} characters.`,
    max_items: (limit) => `At most ${limit} lines.`,
    min_value: (limit) => `At least ${limit}.`,
    max_value: (limit) => `At most ${limit}.`,
    min_cents: (limit) => `At least ${formats.en.euros(limit)}.`,
    max_cents: (limit) => `At most ${formats.en.euros(limit)}.`,
    whole_number: 'Enter a whole number.',
    not_a_number: 'Enter a number, in digits.',
    too_many_decimals: 'Too many digits after the decimal point.',
    bad_characters: 'This text holds an unreadable character. Type it again.',
    email: 'Check this e-mail address.',
    phone: 'Enter a number like 06 12 34 56 78.',
    six_digits: 'The code has 6 digits.',
    date: 'This date does not exist.',
    time: 'Enter a time like 9:30.',
    quantity: 'This quantity is not offered.',
    duplicate: 'This already exists.',
    ends_before_start: 'The end must come after the start.',
    overlap: 'Two periods overlap.',
    below_minimum: 'The maximum is below the minimum.',
    registration_number: 'A SIRET has 14 digits and a SIREN 9. Check them.',
    check_digit: 'This number does not exist: a digit is probably mistyped.',
    outside_france: 'Put the pin in metropolitan France.',
  },
});

export function describeProblem({ rule, limit = 0 }: FieldProblem, language: Language): string {
  const say = problemText[language];
  const wording = say[rule in say ? rule : 'invalid'];
  return typeof wording === 'string' ? wording : wording(limit);
}
