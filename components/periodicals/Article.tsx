import { StyleSheet, Text as NativeText } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { Text } from '@/components/ui/Text';
import { colors, fonts } from '@/constants/tokens';
import type { Issue } from '@/domain/periodical';
import { useIssueImage } from '@/hooks/usePeriodicals';
import { useWords } from '@/hooks/useWords';

import { Cover } from './Cover';
import { Illustration } from './Illustration';

const heading = (fontSize: number) => ({
  fontFamily: fonts.black,
  fontSize,
  lineHeight: fontSize * 1.25,
  marginTop: 16
});
const code = { backgroundColor: colors.well, borderColor: colors.card, color: colors.ink };

// The Markdown library takes style objects only.
const styles = StyleSheet.create({
  body: { color: colors.ink, fontFamily: fonts.regular, fontSize: 18, lineHeight: 28 },
  heading1: heading(24),
  heading2: heading(22),
  heading3: heading(20),
  strong: { fontFamily: fonts.bold },
  blockquote: {
    backgroundColor: colors.card,
    borderColor: colors.warm,
    borderRadius: 8,
    marginLeft: 0,
    marginVertical: 8,
    paddingHorizontal: 14
  },
  list_item: { marginVertical: 3 },
  hr: { backgroundColor: colors.outline, marginVertical: 12 },
  table: { borderColor: colors.outline },
  tr: { borderColor: colors.outline },
  code_inline: code,
  code_block: code,
  fence: code
});

type BodyImageProps = { issueId: string; url: string; alt: string };

const BodyImage = ({ issueId, url, alt }: BodyImageProps) => (
  <Illustration picture={useIssueImage(issueId, url)} alt={alt} />
);

type ArticleProps = { issue: Issue; body: string };

export const Article = ({ issue, body }: ArticleProps) => {
  const { date } = useWords();
  const rules: RenderRules = {
    image: ({ key, attributes, content }) => (
      <BodyImage key={key} issueId={issue.id} url={String(attributes.src)} alt={content} />
    ),
    // In Markdown a single line break is only a space.
    softbreak: ({ key }) => <NativeText key={key}> </NativeText>
  };
  return (
    <>
      <Cover issue={issue} />
      <Text kind="label">{date(issue.issueDate)}</Text>
      <Text kind="title" role="heading" aria-level={2}>
        {issue.title}
      </Text>
      <Markdown rules={rules} style={styles}>
        {body}
      </Markdown>
    </>
  );
};
