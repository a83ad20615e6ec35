import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useContext, useEffect, useRef, type ReactElement } from "react";
import type { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { flexStyles, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";

import { FormContext } from "./formContext";

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  const registerErrorView = useContext(FormContext)?.registerErrorView;
  const viewRef = useRef<View>(null);
  const isVisible = message !== undefined;

  useEffect(() => {
    if (isVisible && viewRef.current)
      return registerErrorView?.(viewRef.current);
  }, [isVisible, registerErrorView]);

  if (!isVisible) return null;
  return (
    <Row
      ref={viewRef}
      accessible
      role="alert"
      gap="xs"
      style={flexStyles.alignStart}
    >
      <Icon icon={CircleAlert} color="danger" size={17} />
      <AppText variant="caption" color="danger" style={flexStyles.fill}>
        {message}
      </AppText>
    </Row>
  );
}
