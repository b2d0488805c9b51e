import { createElement, type ComponentType } from 'react';
import { pageOf, YEAR_LIMITS } from '@/domain/calendar';
import { dayOf, daySchema, type Day } from '@/domain/day';
import { shotSchema, type Angle } from '@/domain/photos/photo';

/** A link can hold anything. What isn't a day in the calendar opens today. */
export function parseDay(text: string): Day {
  const day = daySchema.safeParse(text).data;
  const year = day ? pageOf(day).year : 0;
  return year >= YEAR_LIMITS.first && year <= YEAR_LIMITS.last ? text : dayOf(new Date());
}

export function parseDayUpToToday(text: string): Day {
  const [day, today] = [parseDay(text), dayOf(new Date())];
  return day < today ? day : today;
}

/** Days that haven't come would count as unlogged in a report. */
export const PERIOD = { from: parseDayUpToToday, to: parseDayUpToToday };

export function parseAngle(text: string): Angle {
  return shotSchema.shape.angle.catch('front').parse(text);
}

type Parsers = Record<string, (text: string) => string>;

/** A repeated parameter counts the first time. One without a value, or a parser, is dropped. */
export function readQuery(params: object, parsers: Parsers): Record<string, string> {
  const given = new Map<string, unknown>(Object.entries(params));
  return Object.fromEntries(
    Object.entries(parsers).flatMap(([name, parse]) => {
      const value = given.get(name);
      // Parsed already, or set by the app itself.
      if (typeof value === 'string') return [[name, value]];
      const first = Array.isArray(value) && value.find(Boolean);
      return first ? [[name, parse(first)]] : [];
    }),
  );
}

/**
 * A route whose parameters follow a "?". React Navigation parses one only if it is a single string:
 * it hands over "?a=1&a=2" as an array and "?a" as `null`.
 */
export function queryRoute<Props extends { route: { params?: object } }>(
  path: string,
  parse: Parsers,
  Screen: ComponentType<Props>,
) {
  const screen: ComponentType<Props> = function QueryScreen(props) {
    const route = { ...props.route, params: readQuery(props.route.params ?? {}, parse) };
    return createElement(Screen, { ...props, route });
  };
  return { screen, linking: { path, parse } };
}
