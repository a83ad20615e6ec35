import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";

import { AppText } from "./AppText";
import { flexStyles, Row } from "./Flex";
import { IconButton } from "./IconButton";
import type { Pagination } from "@/hooks/usePagination";

export function Pager({
  pagination,
}: {
  pagination: Pagination;
}): ReactElement | null {
  const { startIndex, endIndex, itemCount, showItem } = pagination;
  if (endIndex - startIndex === itemCount) return null;
  return (
    <Row>
      <IconButton
        variant="filled"
        icon={ChevronLeft}
        label="Previous page"
        isDisabled={startIndex === 0}
        onPress={() => showItem(startIndex - 1)}
      />
      <AppText
        variant="label"
        align="center"
        style={flexStyles.fill}
      >{`${startIndex + 1}–${endIndex} of ${itemCount}`}</AppText>
      <IconButton
        variant="filled"
        icon={ChevronRight}
        label="Next page"
        isDisabled={endIndex === itemCount}
        onPress={() => showItem(endIndex)}
      />
    </Row>
  );
}
