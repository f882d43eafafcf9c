import { str as crc32 } from 'crc-32';
import { badges } from '../../content/badges';
import { flowers } from '../../content/flowers';
import { items } from '../../content/items';
import { moves } from '../../content/moves';
import { visitors } from '../../content/visitors';
import { dateOfDayNumber, dayNumberOf } from '../../utils/calendar';

/*
 * The fields that grow with the content are stored as short strings, so that the
 * fullest records fit their document. A codec is { pack, unpack }. `unpack` throws
 * on what `pack` could not have written, or leaves it to the shape check.
 */

const RADIX = 36;
const TAG_LENGTH = 3;

const number = {
  pack: value => value.toString(RADIX),
  unpack: text => parseInt(text, RADIX),
};

const date = {
  pack: value => number.pack(dayNumberOf(value)),
  unpack: text => dateOfDayNumber(number.unpack(text)),
};

/** Stands for an id. It depends on the id alone, so content may come and go. */
export const tagOf = id => number.pack(Math.abs(crc32(id))).slice(-TAG_LENGTH);

// An id or a tag that the content lacks is kept as it is.
const idAmong = ids => {
  const tags = new Map(ids.map(id => [id, tagOf(id)]));
  const owners = new Map(ids.map(id => [tags.get(id), id]));
  return {
    pack: id => tags.get(id) ?? encodeURIComponent(id),
    unpack: text => owners.get(text) ?? decodeURIComponent(text),
  };
};

const idOf = rows => idAmong(rows.map(row => row.id));

const list = (item, separator = ',') => ({
  pack: values => values.map(item.pack).join(separator) || null,
  unpack: text => (text === null ? [] : text.split(separator).map(item.unpack)),
});

const table = (key, value) => {
  const entry = {
    pack: ([id, held]) => `${key.pack(id)}:${value.pack(held)}`,
    unpack: text => {
      const [id, held = ''] = text.split(':');
      return [key.unpack(id), value.unpack(held)];
    },
  };
  const entries = list(entry, ' ');
  return {
    pack: object => entries.pack(Object.entries(object)),
    unpack: text => Object.fromEntries(entries.unpack(text)),
  };
};

const fields = codecs => {
  const through = way => object => ({
    ...object,
    ...Object.fromEntries(
      Object.entries(codecs).map(([name, codec]) => [
        name,
        codec[way](object[name]),
      ]),
    ),
  });
  return { pack: through('pack'), unpack: through('unpack') };
};

export const { pack, unpack } = fields({
  settings: fields({ restedMoves: list(idAmong(Object.keys(moves))) }),
  ownedItems: table(idOf(items), number),
  earnedBadges: table(idOf(badges), list(number)),
  finds: fields({
    visitor: table(idOf(visitors), list(date)),
    flower: table(idOf(flowers), list(date)),
    // Their ids, 1 to 72, are shorter than tags.
    microSeason: table(idAmong([]), list(date)),
    recentDates: list(date),
  }),
});
