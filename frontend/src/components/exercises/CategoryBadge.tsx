import { type Category } from "@workout-battle/core";
import { type ReactElement } from "react";
import { Badge } from "@/components/Badge";
import { labelOf } from "./labels";

type Props = { category: Category };

export function CategoryBadge({ category }: Props): ReactElement {
  return <Badge label={labelOf(category)} />;
}
