/** @jsxImportSource react */
import { createContext, memo, useContext, type ComponentType, type ReactNode } from 'react';

/**
 * A container that is not rendered again when only its children change. React Native's own containers are
 * costly to render, and during a drag nothing changes in most of them but what they hold.
 */
export function steady<Props extends { children?: ReactNode }>(
  Container: ComponentType<Props>,
): ComponentType<Props> {
  'use no memo';
  const ContentContext = createContext<ReactNode>(null);
  const Content = (): ReactNode => useContext(ContentContext);
  const Shell = memo(function Shell(props: Omit<Props, 'children'>): ReactNode {
    return (
      <Container {...(props as Props)}>
        <Content />
      </Container>
    );
  });
  return function Steady({ children, ...props }: Props): ReactNode {
    return (
      <ContentContext value={children}>
        <Shell {...props} />
      </ContentContext>
    );
  };
}
