import { tzOffset } from '@date-fns/tz';

/** Names with the same current rules. A phone's time zone database, or Hermes, may accept only one of a pair. */
const EQUIVALENT_NAMES = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ...['Buenos_Aires', 'Catamarca', 'Cordoba', 'Jujuy', 'Mendoza'].map((city) => [
    `America/Argentina/${city}`,
    `America/${city}`,
  ]),
  ['America/Atikokan', 'America/Coral_Harbour'],
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Etc/UTC', 'UTC'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
];

const supportedNames = new Map<string, string | undefined>();

/** A name of `timeZone` that this runtime accepts. Undefined, which selects the device's zone, without one. */
export function resolveTimeZone(timeZone: string): string | undefined {
  if (!supportedNames.has(timeZone)) {
    const candidates = [timeZone, ...(EQUIVALENT_NAMES.find((names) => names.includes(timeZone)) ?? [])];
    supportedNames.set(
      timeZone,
      candidates.find((name) => !Number.isNaN(tzOffset(name, new Date(0)))),
    );
  }
  return supportedNames.get(timeZone);
}
