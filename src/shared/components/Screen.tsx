import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { FlatList, ScrollView, StyleSheet, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { sizes, spacing, themeColor } from '../constants/theme';
import { Column, ContentColumn } from './layout';

interface ScreenSlots {
  /** Pinned above the content, such as a search field. */
  header?: ReactNode;
  /** The main action, pinned below the content and above the keyboard. */
  footer?: ReactNode;
}

/** A page that stays inside the safe area and above the keyboard. Its content does not scroll. */
export function Screen({ header, footer, children }: PropsWithChildren<ScreenSlots>) {
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const safeAreaStyle = {
    paddingTop: headerHeight === 0 ? insets.top : spacing.none,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <Page style={safeAreaStyle}>
      <KeyboardArea behavior="padding" keyboardVerticalOffset={headerHeight}>
        {header ? <Header>{header}</Header> : null}
        <Column $fill $gap="none">
          {children}
        </Column>
        {footer ? (
          <FooterBar>
            <Footer>{footer}</Footer>
          </FooterBar>
        ) : null}
      </KeyboardArea>
    </Page>
  );
}

interface FormScreenProps extends PropsWithChildren<ScreenSlots> {
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling page, for forms and details. Its children are spaced as sections. */
export function FormScreen({ scrollRef, children, ...slots }: FormScreenProps) {
  return (
    <Screen {...slots}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.sections]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

/** A virtualized list with a page's gutters and content width. */
export function ContentList<Item>({ contentContainerStyle, ...rest }: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...rest}
    />
  );
}

/** A page with a virtualized list. */
export function ListScreen<Item>({ header, footer, ...list }: ScreenSlots & FlatListProps<Item>) {
  return (
    <Screen header={header} footer={footer}>
      <ContentList {...list} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    padding: spacing.md,
  },
  sections: { gap: spacing.lg },
});

const Page = styled.View`
  flex: 1;
  background-color: ${themeColor('sheet')};
`;

const KeyboardArea = styled.KeyboardAvoidingView`
  flex: 1;
`;

const Header = styled(ContentColumn)`
  padding: ${spacing.md}px ${spacing.md}px ${spacing.xs}px;
`;

const FooterBar = styled.View`
  border-top-width: 1px;
  border-top-color: ${themeColor('border')};
`;

const Footer = styled(ContentColumn)`
  padding: ${spacing.sm + spacing.xs}px ${spacing.md}px;
`;
