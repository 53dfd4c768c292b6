import Markdown, {
  type ASTNode,
  MarkdownIt,
  type RenderRules,
} from '@ronradtke/react-native-markdown-display';
import React, { useMemo } from 'react';
import { Text as NativeText, type TextStyle, View } from 'react-native';
import { isSafeLink } from '@/lib/links';
import { useServices } from '@/services/services-context';
import { useColors } from '@/theme/ThemeProvider';
import { MONOSPACE_FONT } from '@/theme/tokens';
import { CheckButton } from './CheckButton';
import { type ChecklistItem, markChecklistItems } from './markdown-checklist';
import { useShowError } from './Toast';

// An image would make a request to an address that the text's author chose.
const parser = MarkdownIt({ breaks: true, html: false }).disable('image');
parser.core.ruler.before('inline', 'checklist', markChecklistItems);

interface MarkdownViewProps {
  text: string;
  rules?: RenderRules;
  /** Without it, checklists are read-only. */
  onToggleChecklistItem?(lineIndex: number, isChecked: boolean): void;
}

/** Renders untrusted Markdown: no HTML, no images, and a link opens only on a tap. */
export function MarkdownView({
  text,
  rules,
  onToggleChecklistItem,
}: MarkdownViewProps): React.JSX.Element {
  const colors = useColors();
  const { sharing } = useServices();
  const showError = useShowError();

  const style = useMemo((): Record<string, TextStyle> => {
    const code = {
      fontFamily: MONOSPACE_FONT,
      fontSize: 14,
      backgroundColor: colors.fill,
      borderWidth: 0,
      borderRadius: 8,
    };
    const heading = {
      fontWeight: '700',
      marginTop: 10,
      marginBottom: 4,
    } as const;
    return {
      body: { color: colors.foreground, fontSize: 16, lineHeight: 23 },
      paragraph: { marginTop: 4, marginBottom: 8 },
      heading1: { ...heading, fontSize: 24, lineHeight: 30 },
      heading2: { ...heading, fontSize: 20, lineHeight: 26 },
      heading3: { ...heading, fontSize: 17 },
      link: { color: colors.link, textDecorationLine: 'underline' },
      hr: { backgroundColor: colors.fill, marginVertical: 8 },
      bullet_list: { marginBottom: 8 },
      ordered_list: { marginBottom: 8 },
      list_item: { marginVertical: 2 },
      blockquote: {
        backgroundColor: 'transparent',
        borderColor: colors.fill,
        marginLeft: 0,
        marginVertical: 6,
        paddingLeft: 12,
      },
      table: { borderColor: colors.fill },
      tr: { borderColor: colors.fill },
      code_inline: { ...code, padding: 2 },
      code_block: code,
      fence: code,
    };
  }, [colors]);

  const ownRules: RenderRules = {
    // The library's link is a Pressable, which does not wrap with the text around it.
    link: ({ key, attributes: { href } }, children) => (
      <NativeText
        key={key}
        role="link"
        style={style.link}
        onPress={() =>
          isSafeLink(href) && sharing.openUrl(href).catch(showError)
        }
      >
        {children}
      </NativeText>
    ),
    checklist_item: (node, children) => {
      const { lineIndex, isChecked, label } = (
        node as ASTNode & { sourceMeta: ChecklistItem }
      ).sourceMeta;
      return (
        <View key={`checklist-${lineIndex}`} className="-ml-2 flex-row">
          <View pointerEvents={onToggleChecklistItem ? 'auto' : 'none'}>
            <CheckButton
              label={label}
              isChecked={isChecked}
              onChange={value => onToggleChecklistItem?.(lineIndex, value)}
            />
          </View>
          <View className="flex-1 pt-1.5">{children}</View>
        </View>
      );
    },
  };

  return (
    <Markdown
      markdownit={parser}
      style={style}
      rules={{ ...ownRules, ...rules }}
    >
      {text}
    </Markdown>
  );
}
