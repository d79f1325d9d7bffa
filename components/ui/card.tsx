import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

function Separator(): ReactNode {
  return <View className="h-px bg-separator" />;
}

/** A bordered surface with a separator between its children. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="overflow-hidden rounded-card border border-separator bg-surface">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualized list that looks like a `Card` as a whole. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  const edgeClasses = `${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card' : ''}`;
  return (
    <View
      className={`overflow-hidden border-x border-b border-separator bg-surface ${edgeClasses}`}
    >
      {children}
    </View>
  );
}
