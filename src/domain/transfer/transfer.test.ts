import { getDayStart } from '../dates';
import { credentialsSchema, isRecoveryCodeDue, newPinSchema } from './transfer';

describe('credentialsSchema', () => {
  it.each(['7KQ4M9XD3HTB', ' 7kq4 m9xd 3htb ', '7KQ4-M9XD-3HTB', '７ＫＱ４ーＭ９ＸＤー３ＨＴＢ'])(
    'normalises the code %j',
    (code) => {
      expect(credentialsSchema.validateSync({ code, pin: '0482' }).code).toBe('7KQ4M9XD3HTB');
    },
  );

  it.each(['', '7KQ4M9XD3HT', '7KQ4M9XD3HTBB', '7KQ4M9XD3HTあ'])('rejects the code %j', (code) => {
    expect(() => credentialsSchema.validateSync({ code, pin: '0482' })).toThrow('invalidCode');
  });

  it.each(['', '482', '04821', '04a2'])('rejects the PIN %j', (pin) => {
    expect(() => credentialsSchema.validateSync({ code: '7KQ4M9XD3HTB', pin })).toThrow(
      'invalidPin',
    );
  });
});

describe('newPinSchema', () => {
  it('compares the PINs after normalisation', () => {
    expect(newPinSchema.validateSync({ pin: '０４８２', pinConfirmation: '0482 ' }).pin).toBe(
      '0482',
    );
  });

  it.each(['', '0483'])('rejects the confirmation %j', (pinConfirmation) => {
    expect(() => newPinSchema.validateSync({ pin: '0482', pinConfirmation })).toThrow(
      'pinMismatch',
    );
  });
});

describe('isRecoveryCodeDue', () => {
  it.each([
    ['none', '2027-01-07', false],
    ['none', '2027-01-08', true],
    ['active', '2027-01-08', false],
    ['used', '2027-01-02', true],
    ['locked', '2027-01-02', true],
  ] as const)('with status %s on %s returns %s', (recoveryCodeStatus, today, expected) => {
    const user = { recoveryCodeStatus, createdAt: getDayStart('2027-01-01') };
    expect(isRecoveryCodeDue(user, today)).toBe(expected);
  });
});
