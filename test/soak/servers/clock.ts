/** What the clock showed at one real instant. Every process that is given it tells the same time. */
export interface ClockSetting {
  shown: number;
  real: number;
  speed: number;
}

export const timeBy = ({ shown, real, speed }: ClockSetting) => new Date(shown + (Date.now() - real) * speed);
