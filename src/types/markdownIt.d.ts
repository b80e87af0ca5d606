/** react-native-markdown-display re-exports this module, which ships no types. */
declare module 'markdown-it' {
  export default class MarkdownIt {
    constructor(options: { typographer: boolean });
    parse(source: string, environment: object): unknown[];
  }
}
