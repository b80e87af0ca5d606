const GAP_MARKER = '...';
const WORDS_PER_GAP_MARKER = 3;
const SLOT_PATTERN = /(?:\.{3}\s*)+|\S+/g;
const GAP_BARRIER = '@gapBarrier';

/** A word form, number range or phrase list that matches the tokens from `start` up to `end`. */
export interface Match {
  symbol: string;
  start: number;
  end: number;
}

/** For each token of a text, the matches that start there. */
export type MatchTable = Match[][];

interface Gap {
  maxWordCount: number;
  child: TrieNode;
}

interface TrieNode {
  childrenBySlot: Map<string, TrieNode>;
  childrenBySymbol: Map<string, TrieNode[]>;
  gaps: Gap[];
  outputSymbols: string[];
}

interface TrieSearch {
  table: MatchTable;
  /** For each token, the index of the next token that a gap cannot skip. */
  barrierIndexes: number[];
  visitedEndsByGap: Map<Gap, Set<number>>;
  start: number;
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
    gaps: [],
    outputSymbols: [],
  };
}

function addChild(node: TrieNode, slot: string): TrieNode {
  const child = createNode();
  node.childrenBySlot.set(slot, child);
  if (slot.startsWith(GAP_MARKER)) {
    const markerCount = slot.split(GAP_MARKER).length - 1;
    node.gaps.push({ maxWordCount: markerCount * WORDS_PER_GAP_MARKER, child });
    return child;
  }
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
      insertPhrase(root, phrase.match(SLOT_PATTERN) ?? [], symbol);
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

function addMatch(table: MatchTable, match: Match): void {
  const row = table[match.start] ?? [];
  if (
    !row.some(({ symbol, end }) => end === match.end && symbol === match.symbol)
  ) {
    row.push(match);
  }
}

function walkTrie(node: TrieNode, index: number, search: TrieSearch): void {
  const { table, start } = search;
  for (const symbol of node.outputSymbols) {
    addMatch(table, { symbol, start, end: index });
  }
  for (const match of table[index] ?? []) {
    for (const child of node.childrenBySymbol.get(match.symbol) ?? []) {
      walkTrie(child, match.end, search);
    }
  }
  for (const gap of node.gaps) {
    walkGap(gap, index, search);
  }
}

/** Resumes after `gap` once at each index, which keeps repetitive text linear: the closest start has the match. */
function walkGap(gap: Gap, index: number, search: TrieSearch): void {
  const lastEnd = Math.min(
    index + gap.maxWordCount,
    search.barrierIndexes[index] ?? index,
  );
  const visitedEnds = search.visitedEndsByGap.get(gap) ?? new Set();
  search.visitedEndsByGap.set(gap, visitedEnds);
  for (let end = index; end <= lastEnd; end += 1) {
    if (!visitedEnds.has(end)) {
      visitedEnds.add(end);
      walkTrie(gap.child, end, search);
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
  const barrierIndexes = table.map(() => table.length);
  const visitedEndsByGap = new Map<Gap, Set<number>>();
  for (let start = table.length - 1; start >= 0; start -= 1) {
    walkTrie(trie, start, { table, barrierIndexes, visitedEndsByGap, start });
    barrierIndexes[start] = hasSymbol(table, start, GAP_BARRIER)
      ? start
      : (barrierIndexes[start + 1] ?? table.length);
  }
  return table;
}
