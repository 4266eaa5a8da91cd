import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";

import { colors, spacing } from "@/lib/theme";

import { BackButton } from "./BackButton";
import { Heading, type HeadingProps } from "./Heading";
import { useScreenPadding } from "./use-screen-padding";
import { useScrollToInput } from "./use-scroll-to-input";

interface ScreenProps extends PropsWithChildren, Partial<Omit<HeadingProps, "variant">> {
  hasBackButton?: boolean;
  /** Content of the top bar, after the back button. */
  topBar?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean;
  /** False when a child scrolls by itself, such as a `FlashList`. */
  isScrollable?: boolean;
}

export function Screen({
  title,
  hasBackButton = false,
  topBar,
  footer,
  isTab = false,
  isScrollable = true,
  children,
  ...heading
}: ScreenProps): ReactElement {
  const padding = useScreenPadding();
  const scrollViewRefs = useScrollToInput();
  const bottomPadding = isTab ? spacing.lg : padding.bottom;
  const content = (
    <>
      {!!title && <Heading title={title} {...heading} />}
      {children}
    </>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: padding.top }]}>
      {(hasBackButton || topBar) && (
        <View style={styles.topBar}>
          {hasBackButton && <BackButton />}
          {topBar}
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          {...scrollViewRefs}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.lg : bottomPadding },
          ]}
        >
          {content}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{content}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  topBar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
  fixedContent: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
