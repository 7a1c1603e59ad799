import type { Side, TapeDetails } from '@/src/tape/types';

export type CassetteLabel = Pick<TapeDetails, 'title' | 'designId' | 'fontId' | 'stripeColor'>;

export type ReelMotion = {
  /** The fraction of the side that has been wound, from 0 to 1. A change winds the reels. */
  progress: number;
  isSpinning: boolean;
  isMotionReduced: boolean;
};

export type CassetteFaceProps = CassetteLabel &
  ReelMotion & {
    width: number;
    side: Side;
    /** Such as "For Sam, from Alex". May be empty. */
    dedication: string;
    /** The side's formatted duration, such as "43:12". */
    runtime: string;
  };

export type CassetteProps = CassetteFaceProps & { accessibilityLabel: string };
