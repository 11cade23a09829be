import type { Position } from '@/core/records';

export interface PositionMapProps {
  position: Position;
  colorScheme: 'light' | 'dark';
}

export interface ReportPreviewProps {
  html: string;
}
