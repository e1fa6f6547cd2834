import type { PointsRules } from "@flag-league/domain";

type PointsColumns = { pointsWin: number; pointsDraw: number; pointsLoss: number };

export const pointsColumnsOf = ({ win, draw, loss }: PointsRules): PointsColumns => ({
  pointsWin: win,
  pointsDraw: draw,
  pointsLoss: loss,
});

export const withPointsRules = <Row extends PointsColumns>(row: Row): Row & { pointsRules: PointsRules } => ({
  ...row,
  pointsRules: { win: row.pointsWin, draw: row.pointsDraw, loss: row.pointsLoss },
});
