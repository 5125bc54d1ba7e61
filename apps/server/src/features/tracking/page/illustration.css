.illustration {
  --sky: color-mix(in srgb, var(--tone) 9%, var(--surface));
  --wall: #fff;
  --roof: #334155;
  --window: #cfe0fb;
  --foliage: #7cc5a0;
  --sun: #fcd77f;
  --road: #d5dae3;
  display: block;
  width: 100%;
  background: var(--sky);
}

@media (prefers-color-scheme: dark) {
  .illustration {
    --wall: #4a566c;
    --roof: #10151e;
    --window: #f5cf7a;
    --foliage: #2f7a5c;
    --sun: #e9edf5;
    --road: #2a3241;
  }
}

.sun {
  fill: var(--sun);
}
.cloud,
.wall {
  fill: var(--wall);
}
.skyline-far {
  fill: color-mix(in srgb, var(--tone) 7%, var(--sky));
}
.skyline-near {
  fill: color-mix(in srgb, var(--tone) 16%, var(--sky));
}
.skyline-windows {
  stroke: var(--sky);
  stroke-width: 5;
  stroke-dasharray: 4;
}
.trunk,
.roof {
  fill: var(--roof);
}
.foliage {
  fill: var(--foliage);
}
.window {
  fill: var(--window);
}
.accent {
  fill: var(--tone);
}
.halo {
  fill: var(--tone);
  opacity: 0.15;
}
.pavement {
  fill: color-mix(in srgb, var(--road) 50%, var(--wall));
}
.road {
  fill: var(--road);
}
.cardboard {
  fill: #cf9a55;
}
.tape {
  fill: #f3dcb4;
}
.windscreen {
  fill: var(--sky);
}
.wheel {
  fill: #e5e8ed;
  stroke: #111827;
  stroke-width: 4.5;
}

.gable,
.symbol,
.road-marking,
.motion-lines {
  fill: none;
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.gable {
  stroke: var(--roof);
  stroke-width: 6;
}
.symbol {
  stroke: var(--surface);
}
.road-marking {
  stroke: var(--wall);
  stroke-dasharray: 14 17;
}
.motion-lines {
  stroke: var(--tone);
  opacity: 0.5;
}

.van,
.parcel,
.motion-lines {
  display: none;
}

/* --progress is 0 at the pickup and 1 at the drop-off. */
:is([data-state='at_pickup'], [data-state='picked_up'], [data-state='at_dropoff']) .van {
  display: inline;
  translate: calc(66px + var(--progress) * 180px);
}
[data-state='accepted'] .van {
  display: inline;
  translate: 16px;
}
:is([data-state='accepted'], [data-state='picked_up']) .motion-lines {
  display: inline;
}

:is([data-state='unassigned'], [data-state='assigned'], [data-state='accepted'], [data-state='at_pickup']) .parcel {
  display: inline;
  translate: 141px;
}
[data-state='delivered'] .parcel {
  display: inline;
  translate: 348px;
}
