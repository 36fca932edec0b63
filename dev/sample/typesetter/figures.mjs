import {createRandom} from '../random.mjs';
import {TEXT_COLOR} from './PageLayout.mjs';
import {createCircle, createPolyline, createRectangle} from './shapes.mjs';

const OUTLINE = {stroke: TEXT_COLOR, lineWidth: 1.2};
const DETAIL = {stroke: TEXT_COLOR, lineWidth: 0.6};
const GUIDE = {stroke: '#7b838c', lineWidth: 0.4};

function drawRepeated(count, drawItem) {
  for (let index = 0; index < count; index += 1) {
    drawItem(index);
  }
}

function drawCallout(page, text, [targetX, targetY], [x, y]) {
  page.drawPath(`M${targetX} ${targetY}L${x} ${y}h8`, GUIDE);
  page.drawPath(createCircle(targetX, targetY, 1.6), {fill: TEXT_COLOR});
  page.drawText(text, {x: x + 12, y: y - 7, size: 10});
}

function drawProfile(page) {
  page.drawPath(
    'M130 270H690L730 232H1060Q1050 300 1010 335Q1062 345 1040 368Q1030 376 990 376H330Q250 372 215 336L134 326Z',
    {...OUTLINE, fill: '#eef1f4'},
  );
  page.drawPath('M740 232V172H770V142H960L975 156L962 172L1010 232', OUTLINE);
  page.drawPath('M740 202H986M770 172H962M132 292H1044', DETAIL);
  page.drawPath('M850 142L858 92H866L874 142M838 108H886M844 124H880', DETAIL);
  drawRepeated(10, index => {
    page.drawPath(createRectangle(780 + index * 18, 149, 14, 12), DETAIL);
    page.drawPath(createRectangle(760 + index * 20, 182, 9, 9), DETAIL);
    page.drawPath(createRectangle(760 + index * 23, 212, 9, 9), DETAIL);
    page.drawPath(createCircle(745 + index * 28, 256, 3.5), DETAIL);
  });
  page.drawPath('M590 270V150H626V270M590 176H386V190H590', OUTLINE);
  drawRepeated(12, index =>
    page.drawPath(`M${386 + index * 17} 190l8.5 -14l8.5 14`, DETAIL),
  );
  page.drawPath('M262 270V232H282V270M272 232L170 206V200L284 222Z', DETAIL);
  page.drawPath('M176 331V350M188 333V350M204 344h14v32h-14Z', OUTLINE);
  page.drawPath('M164 350H204V370H164Q150 360 164 350Z', OUTLINE);
  drawRepeated(2, index =>
    page.drawPath(createCircle(930 + index * 36, 354, 11), OUTLINE),
  );
  page.drawPath('M90 318H1100', {stroke: '#2a6fb0'});
  page.drawText('Design waterline, 5.60 m', {x: 520, y: 303, size: 9});
  page.drawText('*PROFILE*', {x: 90, y: 96});
  drawCallout(page, 'Motion-compensated gangway', [470, 176], [420, 130]);
  drawCallout(page, 'Azimuth thrusters, 2 × 2,200 kW', [184, 362], [230, 404]);
  drawCallout(page, 'Tunnel thrusters, 2 × 1,200 kW', [930, 354], [890, 404]);
}

function drawPlan(page) {
  page.drawPath('M130 462H820Q1000 470 1060 552Q1000 634 820 642H130Z', {
    ...OUTLINE,
    fill: '#eef1f4',
  });
  page.drawPath('M90 552H250M130 668H1060M130 660v16M1060 660v16', GUIDE);
  const rooms = [
    'Thruster room',
    'Switchboards',
    'Engine room',
    'Warehouse',
    'Workshop',
    'Stores',
  ];
  rooms.forEach((name, index) => {
    const x = 130 + index * 125;
    page.drawPath(`M${x} 462V642`, DETAIL);
    page.drawText(name, {x, y: 536, width: 125, size: 10, align: 'centre'});
  });
  drawRepeated(2, index => {
    const y = 500 + index * 104;
    page.drawPath(createCircle(184, y, 22), OUTLINE);
    page.drawPath(createCircle(184, y, 9), DETAIL);
    page.drawPath(createRectangle(398, y - 14, 88, 28), DETAIL);
    page.drawPath(createRectangle(919 + index * 36, 512, 22, 80), DETAIL);
  });
  page.drawText('Length overall 84.00 m', {y: 652, size: 10, align: 'centre'});
  page.drawText('*TWEEN DECK*', {x: 90, y: 432});
  drawCallout(page, 'Port unit, frame 4', [184, 500], [230, 444]);
}

/** Draws the vessel's profile and plan on an A3 landscape page. */
function drawGeneralArrangement(page) {
  page.drawPath(
    createRectangle(30, 30, page.width - 60, page.height - 60),
    OUTLINE,
  );
  drawProfile(page);
  drawPlan(page);
  page.cursor = 700;
}

function drawPlate(page, drawSubject) {
  const height = 250;
  page.drawPath(
    createRectangle(page.left, page.cursor, page.contentWidth, height),
    {fill: '#23272b'},
  );
  drawSubject(page.width / 2, page.cursor + height / 2);
  page.cursor += height + 8;
}

function drawPinion(page) {
  const random = createRandom('pinion');
  drawPlate(page, (centreX, centreY) => {
    const getPoint = (turns, radius) => [
      centreX + radius * Math.cos(turns * 2 * Math.PI),
      centreY + radius * Math.sin(turns * 2 * Math.PI),
    ];
    const outline = Array.from({length: 17 * 4}, (_, index) =>
      getPoint(index / 68, index % 4 < 2 ? 108 : 86),
    );
    ['#0f1113', '#5d656d', '#a7afb6'].forEach((fill, layer) => {
      const offset = (2 - layer) * 4;
      const points = outline.map(([x, y]) => [x + offset * 1.5, y + offset]);
      page.drawPath(`${createPolyline(points)}Z`, {fill});
    });
    ['#8d959d', '#b9c0c6', '#69717a', '#15181a'].forEach((fill, ring) =>
      page.drawPath(createCircle(centreX, centreY, 72 - ring * 15), {fill}),
    );
    drawRepeated(90, () => {
      const [x, y] = getPoint(0.8 + random() * 0.18, 74 + random() * 13);
      page.drawPath(createCircle(x, y, 0.6 + random() * 1.6), {
        fill: '#6b3d1e',
      });
    });
    page.drawPath(createCircle(...getPoint(0.89, 72), 56), {
      stroke: '#f4f4f4',
      lineWidth: 1.2,
    });
  });
}

function drawNameplate(page) {
  drawPlate(page, (centreX, centreY) => {
    const [x, y] = [centreX - 170, centreY - 85];
    page.drawPath(createRectangle(x + 5, y + 6, 340, 170), {fill: '#0f1113'});
    page.drawPath(createRectangle(x, y, 340, 170), {fill: '#c4ad72'});
    page.drawPath(createRectangle(x + 24, y + 22, 292, 126), DETAIL);
    drawRepeated(4, index =>
      page.drawPath(
        createCircle(x + 12 + (index % 2) * 316, y + (index < 2 ? 12 : 158), 5),
        {fill: '#6f6035'},
      ),
    );
    [
      '*VELTRA PROPULSION*',
      'TYPE VA 2200 · SERIAL 7741',
      'YEAR OF BUILD 2016',
      'CORVANE HULL 212',
    ].forEach((line, index) =>
      page.drawText(line, {y: y + 34 + index * 27, size: 15, align: 'centre'}),
    );
  });
}

export const FIGURES = {
  generalArrangement: drawGeneralArrangement,
  nameplate: drawNameplate,
  pinion: drawPinion,
};
