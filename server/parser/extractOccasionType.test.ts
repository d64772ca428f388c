import { extractOccasionType } from './extractOccasionType';
import { prepareTokens } from './prepareTokens';

describe('extractOccasionType', () => {
  it.each([
    ['حياكم على عرس ولدي', 'wedding'],
    ['the Walima of Hamza', 'wedding'],
    ['مأدبة عشاء بمناسبة زفاف نجله', 'wedding'],
    ['لحضور حفل زقاف نجله', 'wedding'],
    ['لحضور عقد\nقران ابنه', 'engagement'],
    ['ملچتي يوم الخميس', 'engagement'],
    ['سماية ولدنا', 'aqeeqah'],
    ["Maryam's graduation dinner", 'graduation'],
    ['ندعوكم لتناول العشاء، دامت دياركم عامرة بالأفراح', 'dinner'],
    ['عشاكم عندي', 'dinner'],
    ['a farewell dinner', 'dinner'],
    ['الغبقة بعد صلاة العشاء في قاعة الملكة', 'other'],
  ])('reads %j as %s', (text, value) => {
    expect(extractOccasionType(prepareTokens(text, false))).toEqual({ value, isUncertain: false });
  });

  it.each([
    ['رزقت بمولودة وأدعوكم للعشاء', 'aqeeqah'],
    ['أفراح آل سالم', 'wedding'],
    ['عقد قران وزفاف', 'wedding'],
    ['ندعوكم لحضور الحفل', 'other'],
  ])('flags the guess that %j is %s', (text, value) => {
    expect(extractOccasionType(prepareTokens(text, false))).toEqual({ value, isUncertain: true });
  });
});
