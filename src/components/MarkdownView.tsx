import Markdown, {
  MarkdownIt,
  type RenderRules,
} from '@ronradtke/react-native-markdown-display';
import React, { useMemo } from 'react';
import type { TextStyle } from 'react-native';
import { isSafeLink } from '@/lib/links';
import { useServices } from '@/services/services-context';
import { useColors } from '@/theme/ThemeProvider';
import { MONOSPACE_FONT } from '@/theme/tokens';
import { useShowError } from './Toast';

// An image would make a request to an address that the text's author chose.
const parser = MarkdownIt({ breaks: true, html: false }).disable('image');

interface MarkdownViewProps {
  text: string;
  rules?: RenderRules;
}

/** Renders untrusted Markdown: no HTML, no images, and a link opens only on a tap. */
export function MarkdownView({
  text,
  rules,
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
      link: { color: colors.link },
      hr: { backgroundColor: colors.fill, marginVertical: 8 },
      blockquote: { backgroundColor: 'transparent', borderColor: colors.fill },
      table: { borderColor: colors.fill },
      tr: { borderColor: colors.fill },
      code_inline: { ...code, padding: 2 },
      code_block: code,
      fence: code,
    };
  }, [colors]);

  const openLink = (url: string): boolean => {
    if (isSafeLink(url)) {
      sharing.openUrl(url).catch(showError);
    }
    // Returning true would make the library open the link too.
    return false;
  };

  return (
    <Markdown
      markdownit={parser}
      style={style}
      rules={rules}
      onLinkPress={openLink}
    >
      {text}
    </Markdown>
  );
}
