import { readOperator } from '@defray/core';
import { cell, type CellType, type Columns } from '../../platform/tables';
import { currencyCell } from '../../rates/currency-names';
import { readWeekdays } from './weekdays';

/** A time, with `+1` where the flight lands on the next day. */
const arrival: CellType<string> = {
  ...cell.time,
  read(raw, conventions) {
    const [, text = raw.text, days = ''] = /^(.+?)\s*\(?([+-][0-3])天?\)?$/.exec(raw.text.normalize('NFKC')) ?? [];
    return cell.time.read({ ...raw, text }, conventions) + days;
  },
};

const cabin = cell.choice({
  economy: ['Economy', '经济舱', 'Y', '经济', 'Economy class', 'Coach'],
  premium_economy: ['Premium economy', '超级经济舱', 'W', 'Premium', '高端经济舱', '豪华经济舱'],
  business: ['Business', '公务舱', 'C', 'J', '商务舱', 'Business class'],
  first: ['First', '头等舱', 'F', 'First class'],
});

const stops = cell.choice({
  '0': ['0', '0', 'Direct', 'Nonstop', 'No', '直飞', '直达', '无', '否'],
  '1': ['1', '1', '1 stop', 'Yes', '经停', '中转', '是'],
  '2': ['2', '2', '2 stops'],
  '3': ['3', '3', '3 stops'],
});

export const FARE_COLUMNS = {
  from: {
    names: [
      'From',
      '出发地',
      'Origin',
      'Departure airport',
      'Departure city',
      '出发机场',
      '出发城市',
      '始发地',
      '出发',
    ],
    cell: cell.text(100),
    required: true,
  },
  to: {
    names: ['To', '目的地', 'Destination', 'Arrival airport', 'Arrival city', '到达机场', '到达城市', '到达地', '到达'],
    cell: cell.text(100),
    required: true,
  },
  flightNo: { names: ['Flight', '航班号', 'Flight no', 'Flight number', '航班'], cell: cell.text(60), required: true },
  departTime: {
    names: ['Departs', '起飞时间', 'Depart', 'Departure time', 'Departure', '出发时间', '起飞'],
    cell: cell.time,
    required: true,
  },
  arrival: { names: ['Arrives', '到达时间', 'Arrive', 'Arrival time', 'Arrival', '降落时间'], cell: arrival },
  platform: {
    names: ['Platform', '平台', 'Agency', 'Supplier', 'Source', '供应商', '渠道', '代理'],
    cell: cell.text(100),
  },
  price: {
    names: ['Price', '含税价', 'Total', 'Fare', '价格', '协议价', '票价', '含税票价', '含税总价', '协议票价'],
    cell: cell.decimal(),
    required: true,
  },
  currency: { names: ['Currency', '币种', '货币'], cell: currencyCell },
  cabin: { names: ['Cabin', '舱位', 'Class', '舱等'], cell: cabin },
  validFrom: {
    names: ['Valid from', '生效日期', 'Start date', 'Effective date', '开始日期', '有效期起'],
    cell: cell.date,
  },
  validTo: {
    names: [
      'Valid to',
      '截止日期',
      'Valid until',
      'End date',
      'Expiry date',
      '失效日期',
      '结束日期',
      '有效期止',
      '有效期至',
    ],
    cell: cell.date,
  },
  weekdays: {
    names: ['Weekdays', '班期', 'Days', 'Days of week', '星期'],
    cell: cell.spelled('fare_weekdays', readWeekdays),
  },
  baggage: { names: ['Baggage', '行李', 'Baggage allowance', '行李额', '托运行李'], cell: cell.text(200) },
  refund: { names: ['Refund terms', '退改规则', 'Refund', '退改签', '退改'], cell: cell.text(200) },
  stops: { names: ['Stops', '经停次数', '经停'], cell: stops },
  operatedBy: {
    names: ['Operated by', '实际承运', 'Operating flight', '实际承运航班'],
    cell: cell.spelled('fare_flight_number', readOperator),
  },
  carrier: { names: ['Airline', '航空公司', 'Carrier', '航司'], cell: cell.text(100) },
  date: { names: ['Date', '航班日期', 'Flight date', 'Departure date', '日期', '出发日期'], cell: cell.date },
} satisfies Columns;
