import { KEY_ROLES, type KeyRole } from '@hearthbeam/contract';

const UP = String.raw`(\+|up|u|plus|next|inc|increase|more)`;
const DOWN = '(-|down|dwn|dn|d|minus|min|prev|dec|decrease|less)';
const VOLUME = '(v|vol|volume)';
const CHANNEL = '(p|ch|chn|chan|chann|channel|prog|program)';
const SPEED = '(fan|speed|fanspeed|spd|strength)';
const BRIGHTNESS = '(bright|brightnes|brightness|dim|dimmer|light|led|lum|lux)';
const POWER = '(power|pwr)';

function joinInEitherOrder(subject: string, direction: string): string {
  return `${subject}${direction}|${direction}${subject}`;
}

const NAME_PATTERNS: Record<KeyRole, string> = {
  power: `${POWER}(toggle)?|standby|${POWER}?(onoff|offon)`,
  powerOn: `(${POWER}|turn)?on`,
  powerOff: `(${POWER}|turn)?off`,
  volumeUp: VOLUME + UP,
  volumeDown: VOLUME + DOWN,
  mute: `${VOLUME}?(mute|muting)`,
  channelUp: CHANNEL + UP,
  channelDown: CHANNEL + DOWN,
  input: '(change)?(input|source|src|function|func)(s|next|select)?|av|tvav|tvvideo',
  playPause: 'playpa(use)?|pauseplay',
  speed: '(fan|on)?(speed|spd)|fanlevel',
  speedUp: `${joinInEitherOrder(SPEED, UP)}|faster`,
  speedDown: `${joinInEitherOrder(SPEED, DOWN)}|slower`,
  brightnessUp: `${joinInEitherOrder(BRIGHTNESS, UP)}|brighter|brighten`,
  brightnessDown: `${joinInEitherOrder(BRIGHTNESS, DOWN)}|dim|dimmer|dark|darker`,
};

const ROLE_PATTERNS = KEY_ROLES.map(role => ({
  role,
  pattern: new RegExp(`^(${NAME_PATTERNS[role]})$`),
}));

/** Returns the role of a key that a person named, such as "Vol_dn" or "Brightness +". */
export function findRoleByName(name: string): KeyRole | undefined {
  const normalizedName = name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{Dash_Punctuation}\u2212]/gu, '-')
    .replace(/[^\p{Letter}\p{Number}+-]/gu, '')
    // A hyphen between words is a separator; at either end it is a minus sign.
    .replace(/(?<=.)-(?=.)/g, '');
  return ROLE_PATTERNS.find(({ pattern }) => pattern.test(normalizedName))?.role;
}
