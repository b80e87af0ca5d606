const GAP_SLOT = '...';
const MAX_GAP_WORD_COUNT = 3;
const GAP_BARRIER = '@gapBarrier';

/** A word form, number range or phrase list that matches the tokens from `start` up to `end`. */
export interface Match {
  symbol: string;
  start: number;
  end: number;
}

/** For each token of a text, the matches that start there. */
export type MatchTable = Match[][];

interface TrieNode {
  childrenBySlot: Map<string, TrieNode>;
  childrenBySymbol: Map<string, TrieNode[]>;
  outputSymbols: string[];
}

export function splitList(list: string): string[] {
  return list.split(',').map(entry => entry.trim());
}

/** Returns the distinct words, number ranges and vocabulary references in `phraseLists`. */
export function listSymbols(phraseLists: readonly string[]): string[] {
  return [...new Set(phraseLists.join(' ').match(/[^\s,|?]+/g))];
}

function createNode(): TrieNode {
  return {
    childrenBySlot: new Map(),
    childrenBySymbol: new Map(),
    outputSymbols: [],
  };
}

function addChild(node: TrieNode, slot: string): TrieNode {
  const child = createNode();
  node.childrenBySlot.set(slot, child);
  for (const symbol of listSymbols([slot])) {
    const siblings = node.childrenBySymbol.get(symbol) ?? [];
    node.childrenBySymbol.set(symbol, [...siblings, child]);
  }
  return child;
}

function insertPhrase(node: TrieNode, slots: string[], symbol: string): void {
  const [slot, ...remainingSlots] = slots;
  if (slot === undefined) {
    node.outputSymbols.push(symbol);
    return;
  }
  if (slot.endsWith('?')) {
    insertPhrase(node, remainingSlots, symbol);
  }
  const child = node.childrenBySlot.get(slot) ?? addChild(node, slot);
  insertPhrase(child, remainingSlots, symbol);
}

/** Compiles phrase lists into a trie. A match takes the key of its list as its symbol. */
export function buildPhraseTrie(phraseLists: Record<string, string>): TrieNode {
  const root = createNode();
  for (const [symbol, phraseList] of Object.entries(phraseLists)) {
    for (const phrase of splitList(phraseList)) {
      insertPhrase(root, phrase.split(/\s+/), symbol);
    }
  }
  return root;
}

export function hasSymbol(
  table: MatchTable,
  index: number,
  symbol: string,
): boolean {
  return table[index]?.some(match => match.symbol === symbol) ?? false;
}

/** Returns the longest of `matches`, or the first among equals. */
export function findLongestMatch(matches: Match[]): Match | undefined {
  return matches.toSorted((first, second) => second.end - first.end)[0];
}

function walkTrie(
  node: TrieNode,
  table: MatchTable,
  index: number,
  addMatch: (symbol: string, end: number) => void,
): void {
  for (const symbol of node.outputSymbols) {
    addMatch(symbol, index);
  }
  for (const match of table[index] ?? []) {
    for (const child of node.childrenBySymbol.get(match.symbol) ?? []) {
      walkTrie(child, table, match.end, addMatch);
    }
  }
  const gapNode = node.childrenBySlot.get(GAP_SLOT);
  if (gapNode === undefined) {
    return;
  }
  for (let end = index; end <= index + MAX_GAP_WORD_COUNT; end += 1) {
    walkTrie(gapNode, table, end, addMatch);
    if (hasSymbol(table, end, GAP_BARRIER)) {
      return;
    }
  }
}

/**
 * Returns a copy of `wordTable` with the matches of every phrase in `trie`.
 * It is filled right to left, and a row grows while it is read, so that a
 * phrase can refer to another phrase list in any slot.
 */
export function matchPhrases(
  trie: TrieNode,
  wordTable: MatchTable,
): MatchTable {
  const table = wordTable.map(matches => [...matches]);
  for (const [start, matches] of [...table.entries()].reverse()) {
    walkTrie(trie, table, start, (symbol, end) => {
      if (
        !matches.some(match => match.end === end && match.symbol === symbol)
      ) {
        matches.push({ symbol, start, end });
      }
    });
  }
  return table;
}
