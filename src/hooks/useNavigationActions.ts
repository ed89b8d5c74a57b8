import { type Href, router, useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { BackHandler } from 'react-native';

export function goHome(): void {
  router.dismissTo('/');
}

/** Leaves the app as Android's Back does from the home screen. An active match stays resumable. */
export function exitApp(): void {
  BackHandler.exitApp();
}

/** Returns a function that closes this screen, and nothing more when it is called twice. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  // `isFocused` can stay true until the navigator's next commit.
  const hasGoneBack = useRef(false);
  return () => {
    if (hasGoneBack.current || !navigation.isFocused()) return;
    hasGoneBack.current = true;
    navigation.goBack();
  };
}

/** Replaces this screen with `href` once `condition` holds and no dialog covers the screen. */
export function useReplaceWhen(condition: boolean, href: Href): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (condition && isFocused) router.replace(href);
  }, [condition, isFocused, href]);
}
