/** An edit that cannot be made. Its message tells the musician why, and the chart stays as it was. */
export class Refusal extends Error {}
