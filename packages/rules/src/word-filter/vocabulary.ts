import { hasHebrew } from './terms';

const MASKS = '*#';

/** What a digit, a symbol or a Cyrillic or Greek letter may stand for. */
const LOOK_ALIKES: Record<string, string> = {
  ...{ '0': 'oס', '1': 'ilוי', '3': 'eצ', '4': 'a', '5': 's', '7': 'tרד', '8': 'b', '9': 'gפ' },
  ...{ '@': 'a', $: 's', '!': 'iוי', '|': 'ilונ', ı: 'i', ø: 'o', ł: 'l', ß: 'b' },
  ...{ а: 'a', в: 'b', с: 'c', ԁ: 'd', е: 'e', н: 'h', і: 'i', ј: 'j', к: 'k', м: 'm', п: 'n', о: 'oס', р: 'p' },
  ...{ ѕ: 's', т: 't', и: 'u', х: 'x', у: 'y', α: 'a', β: 'b', ε: 'e', η: 'n', ι: 'i', κ: 'k', ο: 'oס', ρ: 'p' },
  ...{ τ: 't', υ: 'u', χ: 'x' },
};

/** These count only inside a Hebrew word, or plain English would be read as Hebrew. */
const LATIN_AS_HEBREW: Record<string, string> = {
  ...{ o: 'סמ', i: 'וי', l: 'ונ', n: 'חמ', p: 'ק', t: 'זד' },
  ...{ u: 'טו', w: 'ש', x: 'א', y: 'עצ', j: 'נ', z: 'ז' },
};

interface Branch {
  next: Map<string, Branch>;
  word?: string;
  stem?: string;
}

/** The words of a list, as a tree of letters, so that one walk tries every reading of a disguised word. */
export class Vocabulary {
  private readonly root: Branch = { next: new Map() };

  add(entry: string): void {
    let branch = this.root;
    for (const letter of entry.replace(/\*$/, '')) {
      const child = branch.next.get(letter) ?? { next: new Map() };
      branch.next.set(letter, child);
      branch = child;
    }
    branch[entry.endsWith('*') ? 'stem' : 'word'] = entry;
  }

  /** The entries that a folded word may spell. */
  readingsOf(word: string): string[] {
    const letters = [...word];
    const isNumber = !/\p{L}/u.test(word);
    const isHebrew = hasHebrew(word);
    const found: string[] = [];
    let branches = [this.root];

    for (const [at, letter] of letters.entries()) {
      const readings = isNumber ? [letter] : [letter, ...(LOOK_ALIKES[letter] ?? '')];
      if (isHebrew) readings.push(...(LATIN_AS_HEBREW[letter] ?? ''));
      // Three of a letter in a row are a stretched word. Two are ordinary spelling.
      const stretched = letter === letters[at - 1] && (letter === letters[at - 2] || letter === letters[at + 1]);
      const reached = new Set(stretched && !MASKS.includes(letter) ? branches : []);
      for (const { next } of branches) {
        const children = MASKS.includes(letter) && at > 0 ? next.values() : readings.map((each) => next.get(each));
        for (const child of children) if (child) reached.add(child);
      }
      branches = [...reached];
      if (branches.length === 0) break;
      for (const { stem } of branches) if (stem) found.push(stem);
    }
    return [...found, ...branches.flatMap((branch) => branch.word ?? [])];
  }
}
