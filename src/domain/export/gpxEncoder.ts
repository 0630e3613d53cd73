import {strToU8} from 'fflate';
import type {Run} from '../runs/run';
import type {RoutePoint, Samples} from '../samples/samples';
import {combineFeet} from '../summary/columns';
import {formatTimestamp, getWallTimeMs, type RunEncoder} from './runEncoder';

/** Everything outside the `Char` production of XML 1.0, which has no escape for these. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function escapeXml(text: string) {
  return text
    .replace(NON_XML_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

/** Garmin's extension counts cadence per foot. */
function formatCadence(cadenceSpm: number) {
  if (Number.isNaN(cadenceSpm)) {
    return '';
  }
  const cadence = `<gpxtpx:cad>${Math.round(cadenceSpm / 2)}</gpxtpx:cad>`;
  return `<extensions><gpxtpx:TrackPointExtension>${cadence}</gpxtpx:TrackPointExtension></extensions>`;
}

/** GPX 1.1: one track, with a segment for each unbroken part of the route. */
export function createGpxEncoder(run: Run): RunEncoder {
  let hasPoints = false;

  function formatPoint({tS, lat, lon, isSegmentStart}: RoutePoint, cadenceSpm: number) {
    const segmentBreak = isSegmentStart && hasPoints ? '</trkseg>\n<trkseg>\n' : '';
    const position = `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;
    const time = `<time>${formatTimestamp(getWallTimeMs(run, tS))}</time>`;
    hasPoints = true;
    return `${segmentBreak}<trkpt ${position}>${time}${formatCadence(cadenceSpm)}</trkpt>\n`;
  }

  function encodeHeader() {
    return strToU8(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Instep" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
<metadata><time>${formatTimestamp(run.startedAt)}</time></metadata>
<trk>
<name>${escapeXml(run.title)}</name>
<desc>${escapeXml(run.notes)}</desc>
<type>running</type>
<trkseg>
`);
  }

  function encodeChunk(chunk: Samples) {
    const cadences = combineFeet(chunk, 'cadenceSpm');
    const lines = chunk.route.map(point =>
      formatPoint(point, cadences[point.tS - chunk.startS] ?? NaN),
    );
    return strToU8(lines.join(''));
  }

  return {encodeHeader, encodeChunk, encodeFooter: () => strToU8('</trkseg>\n</trk>\n</gpx>\n')};
}
