import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, {
  MarkdownIt,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';
import { SPACE } from '../../constants/layout';
import { FONTS } from '../../constants/typography';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

/** By default the library builds this parser again for every message. */
const PARSER = new MarkdownIt({ typographer: true });

function formatListMarker(item: ASTNode, list: ASTNode | undefined): string {
  return list?.type === 'ordered_list'
    ? `${Number(list.attributes.start ?? 1) + item.index}.`
    : '•';
}

function renderCode(node: ASTNode): ReactElement {
  return <AppText key={node.key}>{node.content.trimEnd()}</AppText>;
}

const RULES: RenderRules = {
  // A model can be misled into putting the user's data in a URL, so none is loaded or opened.
  image: () => null,
  link: (node, children) => <Text key={node.key}>{children}</Text>,
  blocklink: (node, children) => <View key={node.key}>{children}</View>,
  textgroup: (node, children) => (
    <AppText key={node.key} style={styles.text}>
      {children}
    </AppText>
  ),
  list_item: (node, children, [list]) => (
    <View key={node.key} style={styles.listItem}>
      <AppText aria-hidden variant="bodyStrong" color="primary">
        {formatListMarker(node, list)}
      </AppText>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  ),
  code_inline: renderCode,
  code_block: renderCode,
  fence: renderCode,
};

/** Renders a model's Markdown in the app's type. Links are plain text, and images are left out. */
export function MarkdownText({ text }: { text: string }): ReactElement {
  const nodeStyles = useNodeStyles();
  return (
    <Markdown
      markdownit={PARSER}
      rules={RULES}
      style={nodeStyles}
      mergeStyle={false}
    >
      {text}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  listItem: { flexDirection: 'row', gap: SPACE.sm },
  listItemContent: { flex: 1, gap: SPACE.xs },
});

const BOLD_TEXT = { fontFamily: FONTS.bold };

const useNodeStyles = createStylesHook(colors => ({
  body: { gap: SPACE.sm },
  paragraph: {},
  strong: BOLD_TEXT,
  // No italic font is bundled.
  em: { fontFamily: FONTS.semiBold },
  link: {},
  heading1: BOLD_TEXT,
  heading2: BOLD_TEXT,
  heading3: BOLD_TEXT,
  heading4: BOLD_TEXT,
  heading5: BOLD_TEXT,
  heading6: BOLD_TEXT,
  bullet_list: { gap: SPACE.xs },
  ordered_list: { gap: SPACE.xs },
  blockquote: {
    paddingLeft: SPACE.md,
    borderLeftWidth: 3,
    borderColor: colors.border,
  },
  hr: { height: 1, backgroundColor: colors.border },
  table: {},
  thead: BOLD_TEXT,
  tr: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
